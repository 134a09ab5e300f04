<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. RKStorage is AsyncStorage's database. -->
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="database" path="RKStorage" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="RKStorage" />
  </device-transfer>
</data-extraction-rules>
