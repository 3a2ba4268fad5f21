<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="chrome">#0A464B</color>
    <color name="colorPrimary">#0A464B</color>
    <color name="colorPrimaryDark">#0A464B</color>
    <color name="colorAccent">#09636A</color>
</resources>
