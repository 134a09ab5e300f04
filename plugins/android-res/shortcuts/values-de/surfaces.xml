<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="timer_widget_summary">Timer starten und stoppen, mit der Tagessumme.</string>
</resources>
