<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. RKStorage is AsyncStorage's database. -->
<full-backup-content>
  <include domain="database" path="RKStorage" requireFlags="clientSideEncryption" />
  <include domain="database" path="RKStorage" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
