<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="widget_corner_radius">20dp</dimen>
</resources>
