/** `discounts` are percentages off the list price, by department. */
export const ACCOUNTS = [
  {
    accountNumber: '100482',
    name: 'Calder Electrical Ltd',
    creditLimit: '7500.00',
    balance: '1842.60',
    overdue: '214.80',
    linkCode: 'CALDER482',
    discounts: {
      Cable: 20,
      Accessories: 30,
      'Circuit protection': 30,
      Lighting: 22.5,
      Containment: 25,
      Connectors: 15,
      Fixings: 15,
      'Fire and security': 12.5,
    },
    logins: [
      {
        email: 'contractor@example.com',
        description: 'Established account with a year of orders',
        isLinked: true,
      },
      {
        email: 'bookkeeper@example.com',
        description: 'Second user of the established account',
        isLinked: true,
      },
    ],
  },
  {
    accountNumber: '100517',
    name: 'Wharfe Valley Electrics',
    creditLimit: '1500.00',
    balance: '0.00',
    overdue: '0.00',
    linkCode: 'WHARFE517',
    discounts: {Cable: 10, Accessories: 15},
    logins: [
      {
        email: 'new-account@example.com',
        description: 'Brand new account, not linked yet',
        isLinked: false,
      },
    ],
  },
  {
    accountNumber: '100236',
    name: 'Pennine Power & Data Ltd',
    creditLimit: '2500.00',
    balance: '2438.20',
    overdue: '0.00',
    linkCode: 'PENNINE236',
    discounts: {Cable: 17.5, 'Circuit protection': 25, Containment: 30},
    logins: [
      {
        email: 'near-limit@example.com',
        description: 'Account close to its credit limit',
        isLinked: true,
      },
    ],
  },
];
