<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 and earlier have no end-to-end encrypted backup. -->
<full-backup-content>
  <exclude domain="root" path="." />
  <exclude domain="database" path="." />
  <exclude domain="file" path="." />
  <exclude domain="sharedpref" path="." />
  <exclude domain="external" path="." />
</full-backup-content>
