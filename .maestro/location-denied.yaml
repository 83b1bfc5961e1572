appId: app.platenote
name: A pin can be dropped on the native map without the location permission
---
- launchApp:
    clearState: true
    permissions:
      all: deny
- tapOn: New visit
- tapOn: 'Pick on map.*'
# Android can ask again after a denial.
- tapOn:
    text: 'Don.t allow'
    optional: true
- assertVisible: 'Location is optional.*'
- tapOn:
    point: 50%,40%
- tapOn: Name
- eraseText: 80
- inputText: Harbour Grill
- tapOn: Use this place
- tapOn: Save visit
- assertNotVisible: Save visit
- launchApp
- tapOn: '.*Harbour Grill.*'
- assertVisible: New visit here
# On iOS, a row's label includes its detail text.
- assertNotVisible: 'Add a pin.*'
