<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#F7FAF8</color>
    <color name="accent">#047857</color>
    <color name="card">#1E293B</color>
    <color name="card_text">#F5FEF2</color>
    <color name="card_caption">#CBD5E1</color>
    <color name="ring_track">#334155</color>
    <color name="protein">#C4B5FD</color>
    <color name="fiber">#4ADE80</color>
</resources>
