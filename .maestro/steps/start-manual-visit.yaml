# Opens the visit form for a new place on a fresh install.
appId: app.platenote
---
- launchApp:
    clearState: true
- tapOn: New visit
- tapOn: 'Add manually.*'
- inputText: Noodle Corner
# The keyboard is open, so this also shows that it does not cover the button.
- tapOn: Use this place
- assertVisible: Save visit
