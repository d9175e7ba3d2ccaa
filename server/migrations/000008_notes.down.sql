DROP VIEW nonempty_comments;
DROP TABLE attachments, case_notes;
