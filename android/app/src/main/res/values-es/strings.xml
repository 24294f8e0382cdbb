<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_title">Hoy</string>
    <string name="widget_description">La proteína y la fibra de hoy frente a los objetivos diarios.</string>
    <string name="widget_protein">Proteína</string>
    <string name="widget_fiber">Fibra</string>
    <string name="widget_open_app">Abrir Lupini</string>
</resources>
