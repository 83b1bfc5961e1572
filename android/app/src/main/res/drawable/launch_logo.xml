<?xml version="1.0" encoding="utf-8"?>
<!-- The cutlery is the "utensils" icon of Font Awesome Free, by Fonticons, Inc. (CC BY 4.0). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="1.28"
        android:scaleY="1.28"
        android:translateX="80"
        android:translateY="80">
        <path
            android:pathData="M 57.16 4.81 A 45.75 45.75 0 0 1 92.71 66.40"
            android:strokeColor="@color/platenote_score_food"
            android:strokeLineCap="round"
            android:strokeWidth="8.5" />
        <path
            android:pathData="M 85.55 78.79 A 45.75 45.75 0 0 1 14.45 78.79"
            android:strokeColor="@color/platenote_score_vibe"
            android:strokeLineCap="round"
            android:strokeWidth="8.5" />
        <path
            android:pathData="M 7.29 66.40 A 45.75 45.75 0 0 1 42.84 4.81"
            android:strokeColor="@color/platenote_score_value"
            android:strokeLineCap="round"
            android:strokeWidth="8.5" />
        <group
            android:scaleX="0.0703125"
            android:scaleY="0.0703125"
            android:translateX="32"
            android:translateY="32">
            <path
                android:fillColor="@color/platenote_text"
                android:pathData="M 63.9 14.4 C 63.1 6.2 56.2 0 48 0 s -15.1 6.2 -16 14.3 L 17.9 149.7 c -1.3 6 -1.9 12.1 -1.9 18.2 0 45.9 35.1 83.6 80 87.7 L 96 480 c 0 17.7 14.3 32 32 32 s 32 -14.3 32 -32 l 0 -224.4 c 44.9 -4.1 80 -41.8 80 -87.7 0 -6.1 -.6 -12.2 -1.9 -18.2 L 223.9 14.3 C 223.1 6.2 216.2 0 208 0 s -15.1 6.2 -15.9 14.4 L 178.5 149.9 c -.6 5.7 -5.4 10.1 -11.1 10.1 -5.8 0 -10.6 -4.4 -11.2 -10.2 L 143.9 14.6 C 143.2 6.3 136.3 0 128 0 s -15.2 6.3 -15.9 14.6 L 99.8 149.8 c -.5 5.8 -5.4 10.2 -11.2 10.2 -5.8 0 -10.6 -4.4 -11.1 -10.1 L 63.9 14.4 z M 448 0 C 432 0 320 32 320 176 l 0 112 c 0 35.3 28.7 64 64 64 l 32 0 0 128 c 0 17.7 14.3 32 32 32 s 32 -14.3 32 -32 l 0 -448 c 0 -17.7 -14.3 -32 -32 -32 z" />
        </group>
    </group>
</vector>
