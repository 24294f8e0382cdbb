<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="widget_corner_radius">@android:dimen/system_app_widget_background_radius</dimen>
</resources>
