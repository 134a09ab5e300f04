<?xml version="1.0" encoding="utf-8"?>
<!-- The assistant's capabilities. Each opens a deep link. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:app="http://schemas.android.com/apk/res-auto">
  <capability android:name="custom.actions.intent.START_TIMER" app:queryPatterns="@array/start_timer_queries">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="afterbell://start/{category}" />
      <parameter android:name="category" android:key="category" android:mimeType="https://schema.org/Text" android:required="true" />
    </intent>
    <!-- A capability needs one intent without required parameters. -->
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="afterbell://today" />
    </intent>
  </capability>
  <capability android:name="custom.actions.intent.STOP_TIMER" app:queryPatterns="@array/stop_timer_queries">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="afterbell://stop" />
    </intent>
  </capability>
  <capability android:name="custom.actions.intent.TODAY_TOTAL" app:queryPatterns="@array/today_total_queries">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="afterbell://today" />
    </intent>
  </capability>
</shortcuts>
