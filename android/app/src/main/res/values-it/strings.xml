<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_title">Oggi</string>
    <string name="widget_description">Proteine e fibre di oggi rispetto agli obiettivi giornalieri.</string>
    <string name="widget_protein">Proteine</string>
    <string name="widget_fiber">Fibre</string>
    <string name="widget_open_app">Apri Lupini</string>
</resources>
