<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="timer_widget_summary">Start and stop timers, and see today’s total.</string>
  <!-- The assistant supports custom capabilities in US English only. -->
  <string-array name="start_timer_queries" translatable="false">
    <item>start $category</item>
    <item>start a timer for $category</item>
  </string-array>
  <string-array name="stop_timer_queries" translatable="false">
    <item>stop (the)? timer</item>
  </string-array>
  <string-array name="today_total_queries" translatable="false">
    <item>show today\'s total</item>
  </string-array>
</resources>
