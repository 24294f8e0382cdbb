<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Lupini</string>
    <string name="widget_title">Today</string>
    <string name="widget_description">Today’s protein and fiber against your goals.</string>
    <string name="widget_protein">Protein</string>
    <string name="widget_fiber">Fiber</string>
    <string name="widget_open_app">Open Lupini</string>
</resources>
