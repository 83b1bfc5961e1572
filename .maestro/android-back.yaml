appId: app.platenote
name: Android back asks before it leaves a changed form
---
- runFlow:
    when:
      platform: Android
    commands:
      - runFlow: steps/start-manual-visit.yaml
      - tapOn: Add dish
      - inputText: Dan dan
      - pressKey: Enter
      - back
      - assertVisible: 'Leave this visit\?'
      - tapOn: Keep editing
      - assertVisible: '.*Dan dan.*'
