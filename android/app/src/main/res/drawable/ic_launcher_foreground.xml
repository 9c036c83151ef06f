<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:fillColor="@color/brand_navy"
            android:pathData="M54,18L29,54H45L41,78L67,41H51Z" />
    </group>
</vector>
