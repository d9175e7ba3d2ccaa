DROP TABLE attachments, case_notes;
