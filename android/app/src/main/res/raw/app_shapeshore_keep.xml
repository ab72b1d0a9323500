<?xml version="1.0" encoding="utf-8"?>
<!-- notifee looks the icon up by name, so resource shrinking would remove it. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification"/>
