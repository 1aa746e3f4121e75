import { everythingIn } from '../../src/domain/diary/selection';
import { createPhone, record } from '../fakes/phone';

const SELECTION = everythingIn({ from: '2027-01-01', to: '2027-01-07' }, 'flat');
const LETTER = { role: 'landlord', addressee: 'landlord', stage: 'first' };

test('the report and the letter stop offering recordings once the file is gone', async () => {
  const phone = await createPhone();
  const app = await phone.launch();
  const { audioUri } = await record(phone, app, [70, 3], [35, 6]);

  async function offers() {
    const [report, letter] = await Promise.all([
      app.exporting.makeReport(app.evidence.gather(SELECTION)),
      app.letterWriting.freshLetter(LETTER, SELECTION),
      phone.wait(1000),
    ]);
    return [
      phone.files.bytesOf(report.fileUri).toString().includes('on request'),
      Object.values(letter.text).join().includes('recordings'),
    ];
  }

  expect(await offers()).toEqual([true, true]);
  await phone.files.remove(audioUri);
  expect(await offers()).toEqual([false, false]);
});
