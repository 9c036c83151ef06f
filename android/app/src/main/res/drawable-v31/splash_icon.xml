<!-- The system draws this on a 288 dp canvas, so a third of it is the 96 dp mark. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/brand_mark"
    android:inset="33.3%" />
