<?xml version="1.0" encoding="utf-8"?>
<!-- The same files as in data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
  <include domain="file" path="SQLite/log.db" />
  <include domain="file" path="SQLite/log.db-wal" />
</full-backup-content>
