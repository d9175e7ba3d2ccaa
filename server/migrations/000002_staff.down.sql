DROP TABLE staff_profiles, accounts, stores;
