<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Practice</string>
    <string name="title_activity_main">Practice</string>
    <string name="package_name">org.practiceplatform.app</string>
    <string name="custom_url_scheme">org.practiceplatform.app</string>
</resources>
