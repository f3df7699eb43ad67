/**
 * The header names of each importable field, in English, German, French, Spanish, Italian,
 * Portuguese, Dutch, Swedish, Danish and Polish. Case, accents, punctuation and a bracketed suffix
 * are ignored. If several columns match one field, the earlier name wins: beside "Hourly rate",
 * Kimai's "Rate" is the row's total.
 */
export const HEADER_NAMES = {
  date: `start date, date, spent date, work date, entry date, startdatum, datum, date de début,
    fecha de inicio, fecha, data di inizio, data de início, data, dato, day`,

  startTime: `start time, start, from, begin, started, started at, time in, clock in, startzeit,
    von, beginn, heure de début, début, de, hora de inicio, inicio, desde, ora di inizio, inizio,
    da, starttijd, van, starttid, från, fra, od`,

  endDate: `end date, stop date, enddatum, date de fin, fecha de finalización, fecha de fin,
    data di fine, data final, data de término, einddatum, slutdatum`,

  endTime: `end time, stop time, end, stop, to, until, ended, ended at, finish, time out,
    clock out, endzeit, bis, ende, heure de fin, fin, à, hora de finalización, hora de fin, hasta,
    para, ora di fine, fine, hora de término, fim, eindtijd, tot, sluttid, till, til, do`,

  duration: `duration, minutes, mins, hours, hrs, seconds, time spent, hours worked, total hours,
    total time, duration hours, duration minutes, duration seconds, dauer, stunden, minuten,
    arbeitszeit, durée, heures, duración, horas, minutos, durata, ore, minuti, duração, duur, uren,
    längd, timmar, varighed, czas trwania, godziny`,

  client: `client, client name, customer, customer name, company, kunde, cliente, klant, kund,
    klient`,

  project: 'project, project name, job, projekt, projet, proyecto, progetto, projeto',

  note: `description, note, notes, comment, comments, details, memo, beschreibung, notiz, notizen,
    bemerkung, descripción, notas, descrizione, descrição, omschrijving, beschrijving, beskrivning,
    beskrivelse, opis`,

  category: 'category, kategorie, catégorie, categoría, kategori, kategoria',

  task: `task, task name, activity, service, aufgabe, tätigkeit, leistung, tâche, activité, tarea,
    actividad, attività, tarefa, atividade, taak, activiteit, aktivitet, aktywność`,

  tags: `tags, tag, labels, schlagworte, mots-clés, étiquettes, etiquetas, etiqueta, etichette,
    etiketter, tagi`,

  workClass: 'class, work class',

  billable: `billable, is billable, abrechenbar, facturable, fatturabile, faturável,
    factureerbaar, debiterbar, fakturérbar, płatne`,

  rate: `hourly rate, hourly price, billable rate, rate per hour, rate/h, rate/hr, stundensatz,
    preis pro stunde, abrechenbarer tarif, taux horaire, taux facturable, tarifa por hora,
    tarifa facturable, tariffa oraria, taxa horária, taxa faturável, preço por hora, uurtarief,
    timpris, timesats, stawka godzinowa, rate`,

  currency: 'currency, währung, devise, moneda, valuta, moeda, waluta',

  person: `user, member, person, team member, first name, username, user name, benutzer,
    mitarbeiter, utilisateur, nom d'utilisateur, usuario, utente, utilizador, nome do utilizador,
    nome do usuário, gebruiker, gebruikersnaam, användare, bruger, użytkownik, email, e-mail`,

  lastName: 'last name',
};
