appId: app.platenote
name: The spreadsheet reaches the system share sheet
---
- runFlow: steps/start-manual-visit.yaml
- tapOn: Save visit
- assertNotVisible: Save visit
- launchApp
- tapOn: Settings
- scrollUntilVisible:
    element: 'Export as a spreadsheet.*'
- tapOn: 'Export as a spreadsheet.*'
- assertVisible: 'platenote-visits-.*'
