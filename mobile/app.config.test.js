const createAppConfig = require('./app.config');

afterEach(() => {
    delete process.env.SENTRY_DSN;
});

test('the app config reads a variable that was set after the module loaded', () => {
    process.env.SENTRY_DSN = 'https://key@sentry.example/1';

    expect(createAppConfig().extra.sentryDsn).toBe('https://key@sentry.example/1');
});
