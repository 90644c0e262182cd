<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item
        android:drawable="@mipmap/ic_launcher_foreground"
        android:width="162dp"
        android:height="162dp"
        android:gravity="center" />
</layer-list>
