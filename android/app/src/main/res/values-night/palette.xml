<?xml version="1.0" encoding="utf-8"?>
<!-- The dark palette of src/constants/theme.constants.ts. -->
<resources>
    <color name="platenote_background">#0C0B0A</color>
    <color name="platenote_text">#FAF8F5</color>
    <color name="platenote_accent">#FF7A57</color>
    <color name="platenote_score_food">#FF7A57</color>
    <color name="platenote_score_vibe">#9D91FF</color>
    <color name="platenote_score_value">#35CFA9</color>
    <bool name="has_light_background">false</bool>
</resources>
