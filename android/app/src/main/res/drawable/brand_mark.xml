<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="@color/brand_lime"
        android:pathData="M28,0H68A28,28 0 0 1 96,28V68A28,28 0 0 1 68,96H28A28,28 0 0 1 0,68V28A28,28 0 0 1 28,0Z" />
    <path
        android:fillColor="@color/brand_navy"
        android:pathData="M54,18L29,54H45L41,78L67,41H51Z" />
</vector>
