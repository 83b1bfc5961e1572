<?xml version="1.0" encoding="utf-8"?>
<!-- The light palette of src/constants/theme.constants.ts. -->
<resources>
    <color name="platenote_background">#FFFFFF</color>
    <color name="platenote_text">#1A1613</color>
    <color name="platenote_accent">#C43E0C</color>
    <color name="platenote_score_food">#E8502E</color>
    <color name="platenote_score_vibe">#6A5AE0</color>
    <color name="platenote_score_value">#0B9477</color>
    <color name="ic_launcher_background">#1A1613</color>
    <bool name="has_light_background">true</bool>
</resources>
