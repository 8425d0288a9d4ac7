// The dev app bundles this module, so it must not import Node modules.
export const DEMO_ORGANIZATION_NAME = 'Northfield University';
export const DEMO_EMAIL_DOMAIN = 'northfield.example';
export const DEMO_PASSWORD = 'northfield-demo';

export const DEMO_LOGINS = [
    { fullName: 'Lena Fischer', role: 'staff', email: `lena@${DEMO_EMAIL_DOMAIN}` },
    { fullName: 'Maria Costa', role: 'manager', email: `maria@${DEMO_EMAIL_DOMAIN}` },
    { fullName: 'Daniel Okafor', role: 'manager', email: `daniel@${DEMO_EMAIL_DOMAIN}` },
    { fullName: 'Helen Brandt', role: 'admin', email: `helen@${DEMO_EMAIL_DOMAIN}` },
];
