// Column layouts of the kinds that banks export, filled with one invented history: 12.50 spent at
// Cafe Lumen on 3 March 2026, and 1,200.00 received on 14 March, from a balance of 100.00.
export const CSV_LAYOUTS = {
  "dashed dates, a running balance and included fees": `"TransferWise ID",Date,Amount,Currency,Description,"Payment Reference","Running Balance","Exchange From","Exchange To","Exchange Rate","Payer Name","Payee Name","Payee Account Number",Merchant,"Total fees"
TRANSFER-2,14-03-2026,1200.00,EUR,"Received money",,1287.50,,,,Acme,,,,0.00
CARD-1,03-03-2026,-12.50,EUR,"Card transaction of 10.60 GBP",,87.50,EUR,GBP,0.85200,,,,"Cafe Lumen",0.06`,

  "month-first dates and a trailing delimiter": `Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
CREDIT,03/14/2026,"ACME",1200.00,ACH_CREDIT,1287.50,,
DEBIT,03/03/2026,"Cafe Lumen",-12.50,DEBIT_CARD,87.50,,`,

  "a transaction date and a post date": `Transaction Date,Post Date,Description,Category,Type,Amount,Memo
03/13/2026,03/14/2026,Payment Thank You-Mobile,,Payment,1200.00,
03/01/2026,03/03/2026,Cafe Lumen,Food & Drink,Sale,-12.50,`,

  "a summary table above the transactions": `Description,,Summary Amt.
Beginning balance as of 03/01/2026,,"100.00"
Total credits,,"1,200.00"
Ending balance as of 03/31/2026,,"1,287.50"

Date,Description,Amount,Running Bal.
03/01/2026,Beginning balance as of 03/01/2026,,"100.00"
03/03/2026,"Cafe Lumen","-12.50","87.50"
03/14/2026,"Acme","1,200.00","1,287.50"`,

  "French debit and credit columns": `Compte de Dépôt n° 00012345678;
Solde au 31/03/2026;1 287,50 €

Date;Date de valeur;Libellé;Débit euros;Crédit euros;
14/03/2026;15/03/2026;"VIREMENT
Acme";;1 200,00;
03/03/2026;04/03/2026;"PAIEMENT PAR CARTE
Cafe Lumen";12,50;;`,

  "camel-case headers": `dateOp;dateVal;label;category;amount;comment;accountNum;accountLabel;accountbalance
2026-03-14;2026-03-15;"VIR Acme";Virements;"1 200,00";;00040123456;Compte;1287.5
2026-03-03;2026-03-04;"Cafe Lumen";Restaurants;-12,50;;00040123456;Compte;87.5`,

  "Dutch unsigned amounts with a direction column": `"Datum";"Naam / Omschrijving";"Rekening";"Tegenrekening";"Code";"Af Bij";"Bedrag (EUR)";"Mutatiesoort";"Mededelingen";"Saldo na mutatie"
"20260314";"Acme";"NL02TEST0123456789";"NL91TEST0417164300";"OV";"Bij";"1200,00";"Overschrijving";"";"1287,50"
"20260303";"Cafe Lumen";"NL02TEST0123456789";"";"BA";"Af";"12,50";"Betaalautomaat";"Pas 1";"87,50"`,

  "Dutch signed amounts beside an original amount": `"IBAN/BBAN","Munt","Volgnr","Datum","Rentedatum","Bedrag","Saldo na trn","Naam tegenpartij","Omschrijving-1","Oorspr bedrag","Oorspr munt"
"NL02TEST0123456789","EUR","000000001","2026-03-03","2026-03-04","-12,50","+87,50","Cafe Lumen"," ","10,60","GBP"
"NL02TEST0123456789","EUR","000000002","2026-03-14","2026-03-14","+1200,00","+1287,50","Acme","Maart","",""`,

  "tabs, no header and two balance columns": `123456789\tEUR\t20260303\t100,00\t87,50\t20260303\t-12,50\tBEA Cafe Lumen
123456789\tEUR\t20260314\t87,50\t1287,50\t20260314\t1200,00\tSEPA Acme`,

  "no header, with debit, credit and balance columns": `03/03/2026,Cafe Lumen,12.50,,87.50
03/14/2026,Acme,,1200.00,1287.50`,

  "Italian columns between balance rows": `DATA CONTABILE;DATA VALUTA;USCITE;ENTRATE;CAUSALE;DESCRIZIONE OPERAZIONE
01/03/2026;;;+100,00;;Saldo iniziale
03/03/2026;01/03/2026;-12,50;;Pagamento Carta;Cafe Lumen
14/03/2026;14/03/2026;;+1.200,00;Accredito;Acme
31/03/2026;;;+1.287,50;;Saldo finale`,

  "Portuguese columns with two balances and a footer": `Consultar saldos e movimentos à ordem - 31-03-2026
Conta ;0123456789012 - EUR - Conta à ordem
Data de início ;01-03-2026

Data mov. ;Data valor ;Descrição ;Débito ;Crédito ;Saldo contabilístico ;Saldo disponível ;Categoria ;
14-03-2026;15-03-2026;TRF Acme ;;1.200,00;1.287,50;1.280,00;Diversos ;
03-03-2026;02-03-2026;COMPRA Cafe Lumen ;12,50;;87,50;80,00;COMPRAS ;
 ; ; ; ;Saldo contabilístico ;1.287,50 EUR ; ; ;`,

  "Swedish columns under a title": `* Transaktioner Period 2026-03-01–2026-03-31
Radnummer,Clearingnummer,Kontonummer,Produkt,Valuta,Bokföringsdag,Transaktionsdag,Valutadag,Referens,Beskrivning,Belopp,Bokfört saldo
1,81234,1234567890,"Privatkonto",SEK,2026-03-14,2026-03-13,2026-03-14,"Lön","Acme",1200.00,1287.50
2,81234,1234567890,"Privatkonto",SEK,2026-03-03,2026-03-02,2026-03-03,"Köp","Cafe Lumen",-12.50,87.50`,

  "Norwegian in and out columns": `"Dato";"Forklaring";"Rentedato";"Ut fra konto";"Inn på konto"
"14.03.2026";"Overføring Acme";"15.03.2026";"";1200
"03.03.2026";"Varekjøp Cafe Lumen";"04.03.2026";12.5;""`,

  "Danish columns with a status": `"Dato";"Tekst";"Beløb";"Saldo";"Status";"Afstemt"
"03.03.2026";"Cafe Lumen";"-12,50";"87,50";"Udført";"Nej"
"14.03.2026";"Acme";"1.200,00";"1.287,50";"Udført";"Nej"`,

  "Finnish columns": `Kirjauspäivä;Arvopäivä;Määrä EUROA;Laji;Selitys;Saaja/Maksaja;Saajan tilinumero;Viite;Viesti
3.3.2026;4.3.2026;-12,50;162;KORTTIMAKSU;Cafe Lumen;;;
14.3.2026;14.3.2026;+1200,00;710;TILISIIRTO;Acme;;;`,

  "Polish amounts that carry their currency": `#Za okres:;
01.03.2026;31.03.2026;
#Waluta;#Wpływy;#Wydatki;
PLN;1 200,00;-12,50;

#Data operacji;#Opis operacji;#Rachunek;#Kategoria;#Kwota;#Saldo po operacji;
2026-03-14;"Acme";"Konto 1111";"Wpływy";1 200,00 PLN;1 287,50 PLN;
2026-03-03;"Cafe Lumen";"Konto 1111";"Jedzenie";-12,50 PLN;87,50 PLN;`,

  "Czech columns": `"Datum zaúčtování";"Název protiúčtu";"Částka";"Měna"
"03. 03. 2026";"Cafe Lumen";"-12,50";"CZK"
"14. 03. 2026";"Acme";"1 200,00";"CZK"`,

  "Swiss apostrophes and a disclaimer": `Datum von:;="01.03.2026"
Währung:;="CHF"

Datum;Bewegungstyp;Avisierungstext;Gutschrift in CHF;Lastschrift in CHF;Valuta;Saldo in CHF

14.03.2026;Buchung;"Acme";1'200.00;;14.03.2026;1'287.50
03.03.2026;Buchung;"Cafe Lumen";;-12.5;02.03.2026;

Disclaimer:
Dies ist kein Kontoauszug.`,

  "a batch followed by its undated details": `Opening balance:;100.00;
Closing balance:;1287.50;

Trade date;Trade time;Booking date;Value date;Currency;Debit;Credit;Individual amount;Balance;Description1;
2026-03-14;;2026-03-14;2026-03-14;CHF;;1200.00;;1287.50;"Acme";
;;;;CHF;;;700.00;;"Part 1";
2026-03-02;09:15:00;2026-03-03;2026-03-02;CHF;-12.50;;;87.50;"Cafe Lumen";`,

  "month names and zeros in the unused column": `Account Statement
Account Currency,AED
Transaction Date,Value Date,Narration,Transaction Reference,Debit,Credit,Running Balance
03-Mar-2026,03-Mar-2026,POS Cafe Lumen,P0001,12.50,0.00,87.50 Cr
14-Mar-2026,14-Mar-2026,Acme,P0002,0.00,"1,200.00","1,287.50 Cr"
Total,,,,12.50,"1,200.00",`,

  "bare purchases and credits marked CR": `Date,Details,Transaction Amount,Transaction Currency,Billing Amount (AED)
"Mar 3, 2026",Cafe Lumen,3.10,EUR,12.50
"Mar 14, 2026",Transfer,"1,200.00",AED,"1,200.00 CR"`,

  "dated balance and turnover rows": `Row type;Date;Beneficiary/Payer;Details;Amount;Currency;Debit/Credit
10;01.03.2026;;Opening balance;100,00;EUR;K
20;03.03.2026;Cafe Lumen;Card;12,50;EUR;D
20;14.03.2026;Acme;March;1200,00;EUR;K
82;31.03.2026;;Turnover;12,50;EUR;D
86;31.03.2026;;Closing balance;1287,50;EUR;K`,

  "descriptions that continue on the next row": `Date,Description,Withdrawals (SGD),Deposits (SGD)
03/03/2026,DEBIT PURCHASE,12.50,
,Cafe Lumen
14/03/2026,TRANSFER,,1200.00
,Acme`,

  "unquoted delimiters in a second text column": `Buchungsdatum;Betrag;Verwendungszweck;Umsatztext
2026-03-03;-12,50;;Cafe Lumen;Wien
2026-03-14;1.200,00;Gehalt;Acme;Linz;März`,

  "timestamps with a time zone in brackets": `DEBIT,20260303120000[0:GMT],Cafe Lumen,-12.50
CREDIT,20260314120000[0:GMT],Acme,1200.00`,

  "Cyrillic income and expense columns": `Валюта;Дата операции;Описание операции;Приход;Расход
EUR;03.03.26;Оплата Cafe Lumen;0;12,5
EUR;14.03.26;Перевод Acme;1200;0`,

  "headers in a language with no vocabulary": `Dyddiad;Manylion;Swm;Balans
03/03/2026;Cafe Lumen;-12,50;87,50
14/03/2026;Acme;1200,00;1287,50`,
};
