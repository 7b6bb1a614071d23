<?xml version="1.0" encoding="utf-8"?>
<!-- Naming a file leaves out all others. The log's latest changes are in its WAL file. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite/log.db" />
    <include domain="file" path="SQLite/log.db-wal" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite/log.db" />
    <include domain="file" path="SQLite/log.db-wal" />
  </device-transfer>
</data-extraction-rules>
