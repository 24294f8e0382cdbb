<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_title">Aujourd’hui</string>
    <string name="widget_description">Les protéines et les fibres du jour par rapport à vos objectifs.</string>
    <string name="widget_protein">Protéines</string>
    <string name="widget_fiber">Fibres</string>
    <string name="widget_open_app">Ouvrir Lupini</string>
</resources>
