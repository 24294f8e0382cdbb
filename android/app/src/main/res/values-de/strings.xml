<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_title">Heute</string>
    <string name="widget_description">Eiweiß und Ballaststoffe von heute im Vergleich zu den Tageszielen.</string>
    <string name="widget_protein">Eiweiß</string>
    <string name="widget_fiber">Ballaststoffe</string>
    <string name="widget_open_app">Lupini öffnen</string>
</resources>
