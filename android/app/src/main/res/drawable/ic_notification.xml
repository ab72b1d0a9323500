<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFFFF" android:pathData="M12,2L20.2,6.6L12,11.2L3.8,6.6ZM3,8L11.2,12.6V22L3,17.4ZM21,8V17.4L12.8,22V12.6Z"/>
</vector>
