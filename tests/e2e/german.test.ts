import { addReceiver } from './support/add-receiver';
import { testFlow } from './support/flow';

for (const mode of ['openwebif', 'dreambox'] as const) {
  testFlow(
    `follows a German device in text, plurals and sizes, in ${mode} mode`,
    { language: 'de', receiver: { mode, hasFullSizeRecordings: true } },
    async (app) => {
      await addReceiver(app);
      await app.page
        .getByText(/^noch \d+ Min\.$/)
        .first()
        .waitFor();

      await app.page.getByRole('tab', { name: 'Aufnahmen' }).click();

      await app.page.getByText('15 Aufnahmen').waitFor();
      await app.page.getByText(/ · 4,1\sGB$/).waitFor();
    },
  );
}
