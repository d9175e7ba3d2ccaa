DROP TABLE note_templates, case_categories;
