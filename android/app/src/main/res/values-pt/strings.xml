<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_title">Hoje</string>
    <string name="widget_description">A proteína e a fibra de hoje em relação às metas diárias.</string>
    <string name="widget_protein">Proteína</string>
    <string name="widget_fiber">Fibra</string>
    <string name="widget_open_app">Abrir o Lupini</string>
</resources>
