<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#0B1220</color>
    <color name="accent">#4ADE80</color>
</resources>
