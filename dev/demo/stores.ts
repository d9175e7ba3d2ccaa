import type { Role } from '../../mobile/src/domain/models';

export const demoPassword = 'tillside-demo';

export const unlinkedEmail = 'nostore@tillside.test';

export interface DemoStore {
  store: { code: string; name: string; city: string };
  staff: { email: string; displayName: string; role: Role; isDeactivated?: boolean }[];
  customerNames: string[];
  caseCount: number;
}

export const demoStores: DemoStore[] = [
  {
    store: { code: 'BLR01', name: 'Indiranagar', city: 'Bengaluru' },
    staff: [
      { email: 'kavya@tillside.test', displayName: 'Kavya Iyer', role: 'agent' },
      { email: 'rohit@tillside.test', displayName: 'Rohit Verma', role: 'agent' },
      { email: 'farah@tillside.test', displayName: 'Farah Khan', role: 'agent' },
      { email: 'meera@tillside.test', displayName: 'Meera Nair', role: 'manager' },
      {
        email: 'sanjay@tillside.test',
        displayName: 'Sanjay Gowda',
        role: 'agent',
        isDeactivated: true,
      },
    ],
    customerNames: [
      'Lakshmi Narayan',
      'Imran Sheikh',
      'Priya Venkataraman',
      'Joseph Mathew',
      'Neha Joshi',
      'सुनीता शर्मा',
      'Harpreet Singh',
      'Ananya Banerjee',
      'Manjunath Hegde',
      'Fatima Begum',
      'Vikram Reddy',
      'Maria D’Souza',
      'राजेश यादव',
      'Deepa Krishnan',
      'Tenzin Dolma',
      'Karthik Subramanian',
      'Pooja Agarwal',
      'Naveen Shetty',
      'Ritu Malhotra',
      'Syed Abbas',
      'Bhavana Patel',
      'Arindam Ghosh',
      'Shalini Menon',
      'अमित त्रिपाठी',
      'Gayathri Prasad',
      'Thomas Kurien',
      'Divya Chandran',
      'Mohan Kumar',
      'Zoya Siddiqui',
    ],
    caseCount: 48,
  },
  {
    store: { code: 'PNQ01', name: 'Koregaon Park', city: 'Pune' },
    staff: [
      { email: 'aditya@tillside.test', displayName: 'Aditya Kulkarni', role: 'agent' },
      { email: 'sneha@tillside.test', displayName: 'Sneha Patil', role: 'manager' },
    ],
    customerNames: [
      'Madhuri Deshpande',
      'गणेश जाधव',
      'Cyrus Irani',
      'Rukhsana Shaikh',
      'Omkar Bhosale',
      'Tanvi Gokhale',
      'Nikhil Jain',
      'स्वाती पवार',
      'Anthony Fernandes',
      'Revati Apte',
      'Gurmeet Kaur',
      'Sameer Chavan',
      'Ishita Shah',
      'Prakash More',
      'Aarti Sawant',
      'Yusuf Pathan',
      'Kiran Shinde',
    ],
    caseCount: 32,
  },
];
