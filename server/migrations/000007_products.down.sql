DROP TABLE case_products, products;
