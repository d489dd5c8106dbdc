<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Whatever is not included, such as catalog/ and device/, is excluded. -->
<full-backup-content>
  <include domain="file" path="records/" />
</full-backup-content>
