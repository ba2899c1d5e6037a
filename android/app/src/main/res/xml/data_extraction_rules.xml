<?xml version="1.0" encoding="utf-8"?>
<!-- allowBackup="false" disables cloud backup, but not the transfer to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <!-- react-native-keychain's store, whose encryption key cannot leave the device. -->
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
