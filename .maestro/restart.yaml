appId: app.platenote
name: A saved visit is in the native database after a restart
---
- runFlow: steps/start-manual-visit.yaml
- tapOn: Add dish
- inputText: Dan dan
- tapOn: Save visit
- assertNotVisible: Save visit
- launchApp
- tapOn: '.*Noodle Corner.*'
- assertVisible: '.*Dan dan.*'
