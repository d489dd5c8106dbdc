<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Whatever is not included, such as catalog/ and device/, is excluded. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="records/" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="records/" />
  </device-transfer>
</data-extraction-rules>
