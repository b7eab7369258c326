// payment: [merchant, amount, days of the month on which it is booked]
const JOINT_ACCOUNT = {
  type: "current",
  currency: "EUR",
  balance: "3184.20",
  payments: [
    ["Monoprix", "-31.75", [4, 18]],
    ["RATP", "-2.50", [11, 11]],
  ],
};

export const FAKE_INSTITUTIONS = [
  {
    id: "thames",
    name: "Thames Bank",
    countryCode: "GB",
    region: "UK",
    accounts: [
      {
        accountNumber: "GB29THAM60161331924821",
        name: "Everyday",
        type: "current",
        currency: "GBP",
        balance: "8412.60",
        payments: [
          ["Northwind Studio", "6250.00", [25]],
          ["Camden Lettings", "-1850.00", [1]],
          ["Tesco", "-42.15", [3, 17]],
          ["Tesco", "-18.60", [5, 22]],
          ["Transport for London", "-2.80", [6, 6, 20, 20]],
          ["Spotify", "-11.99", [14]],
        ],
      },
      {
        accountNumber: "5355220000007710",
        name: "Travel card",
        type: "card",
        currency: "GBP",
        balance: "-1249.85",
        payments: [
          ["British Airways", "-214.30", [12]],
          ["Caffè Nero", "-3.80", [2, 9, 16, 23]],
        ],
      },
      {
        accountNumber: "GB29THAM60161331920356",
        name: "Savings",
        type: "savings",
        currency: "GBP",
        balance: "64200.00",
        payments: [["Interest", "187.25", [28]]],
      },
    ],
  },
  {
    id: "norte",
    name: "Banco Norte",
    countryCode: "ES",
    region: "EU",
    accounts: [
      {
        accountNumber: "ES9121000418450200051332",
        name: "Cuenta corriente",
        type: "current",
        currency: "EUR",
        balance: "12730.45",
        payments: [
          ["Mercadona", "-56.40", [5, 19]],
          ["Iberdrola", "-74.12", [8]],
        ],
      },
    ],
  },
  {
    id: "alpen",
    name: "Alpen Privatbank",
    countryCode: "CH",
    region: "other",
    accounts: [
      {
        accountNumber: "CH9300762011623852957",
        name: "Portfolio",
        type: "investment",
        currency: "CHF",
        balance: "148900.00",
        payments: [["Custody fee", "-35.00", [27]]],
      },
    ],
  },
  {
    // Lists one account twice, by IBAN and by its domestic number.
    id: "lumiere",
    name: "Banque Lumière",
    countryCode: "FR",
    region: "EU",
    accounts: [
      { ...JOINT_ACCOUNT, accountNumber: "FR7630006000011234567890189", name: "Compte courant" },
      { ...JOINT_ACCOUNT, accountNumber: "1234567890189", name: "Compte joint" },
    ],
  },
  {
    id: "aurora",
    name: "Banca Aurora",
    countryCode: "IT",
    region: "EU",
    endsConsentAfterFirstRead: true,
    accounts: [
      {
        accountNumber: "IT60X0542811101000000123456",
        name: "Conto corrente",
        type: "current",
        currency: "EUR",
        balance: "2140.00",
        payments: [["Esselunga", "-47.90", [7, 21]]],
      },
    ],
  },
  {
    id: "harbour",
    name: "Harbour Building Society",
    countryCode: "GB",
    region: "UK",
    accounts: [],
    failureCode: "bank_unavailable",
  },
];
