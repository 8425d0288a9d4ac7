// A username is the part of the email address before the @, and identifies a person in the other demo modules.
// The first member of a department is its head. `catalog` names a list in taskCatalogs.js.
export const DEPARTMENTS = [
    {
        name: "Rector's Office",
        catalog: 'office',
        members: [
            { username: 'johan', fullName: 'Johan Lindqvist', role: 'admin' },
            { username: 'helen', fullName: 'Helen Brandt', role: 'admin' },
            { username: 'amara', fullName: 'Amara Diallo' },
            { username: 'sean', fullName: "Seán O'Connell" },
        ],
    },
    {
        name: 'Physics',
        catalog: 'physics',
        members: [
            { username: 'maria', fullName: 'Maria Costa', role: 'manager' },
            { username: 'lena', fullName: 'Lena Fischer' },
            { username: 'tom', fullName: 'Tom Becker' },
            { username: 'priya', fullName: 'Priya Nair' },
            { username: 'omar', fullName: 'Omar Haddad' },
            { username: 'olena', fullName: 'Олена Шевченко' },
            { username: 'victor', fullName: 'Victor Moreau' },
        ],
    },
    {
        name: 'Academic Affairs',
        catalog: 'registry',
        members: [
            { username: 'daniel', fullName: 'Daniel Okafor', role: 'manager' },
            { username: 'sofia', fullName: 'Sofia Rossi' },
            { username: 'guadalupe', fullName: 'María Guadalupe Fernández de la Torre y Castillo' },
            { username: 'yusuf', fullName: 'Yusuf Yıldırım' },
            { username: 'hannah', fullName: 'Hannah Weiss' },
        ],
    },
    {
        name: 'Modern Languages and Intercultural Studies',
        catalog: 'languages',
        members: [
            { username: 'eleni', fullName: 'Ελένη Παπαδοπούλου', role: 'manager' },
            { username: 'misaki', fullName: '佐藤 美咲' },
            { username: 'layla', fullName: 'ليلى منصور' },
            { username: 'claire', fullName: 'Claire Dubois' },
        ],
    },
    {
        name: 'University Library',
        catalog: 'library',
        members: [
            { username: 'ingrid', fullName: 'Ingrid Sørensen', role: 'manager' },
            { username: 'minh', fullName: 'Nguyễn Thị Minh Anh' },
            { username: 'peter', fullName: 'Peter Novák' },
            { username: 'grace', fullName: 'Grace Mwangi' },
        ],
    },
    {
        name: 'Finance and Estates',
        catalog: 'finance',
        members: [
            { username: 'rahul', fullName: 'Rahul Mehta', role: 'manager' },
            { username: 'maximilian', fullName: 'Maximilian von Hohenberg-Schwarzenfeld' },
            { username: 'agnieszka', fullName: 'Agnieszka Wiśniewska' },
            { username: 'carlos', fullName: 'Carlos Mendes' },
            { username: 'fatima', fullName: 'Fatima Zahra' },
        ],
    },
];

export const PEOPLE = DEPARTMENTS.flatMap((department) =>
    department.members.map((member) => ({ role: 'staff', ...member, department })),
);

// Hours and days are offsets from now; see workingTime.js.
export const INVITATION = { username: 'noah', fullName: 'Noah Adeyemi', manager: 'maria', hour: -3 };
export const DEACTIVATION = { username: 'victor', hour: -16 };
export const ABSENCE = { username: 'ingrid', deputy: 'maria', hour: -18, fromDay: -3, toDay: 6 };
