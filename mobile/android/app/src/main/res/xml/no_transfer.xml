<!-- From Android 12, allowBackup no longer stops a copy to a new phone, where the keychain's data cannot be read. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
