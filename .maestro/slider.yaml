appId: app.platenote
name: Dragging a slider changes the score and stops at 10
---
- runFlow: steps/start-manual-visit.yaml
- tapOn: Add dish
- inputText: Dan dan
- pressKey: Enter
- scrollUntilVisible:
    element: 'Food(, 5 out of 10)?'
    centerElement: true
# A score of 5 puts the thumb at the centre of the slider.
- swipe:
    from: 'Food(, 5 out of 10)?'
    direction: RIGHT
- tapOn: Save visit
- assertVisible: 'Dan dan, overall 6.7.*'
