<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and newer. Only the AsyncStorage database, which holds the progress, is included.
  That leaves out the token, whose Keystore key is not restored, and the coach photos, which could
  exceed the 25 MB quota and stop the whole backup. Both are in the "file" domain.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
