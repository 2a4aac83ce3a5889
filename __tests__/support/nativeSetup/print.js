// As expo-print's native side does, this writes a file of a new name to the cache's Print folder.
// It holds the HTML in place of a PDF.
jest.mock('expo-print/build/ExponentPrint', () => ({
  __esModule: true,
  default: {
    printToFileAsync: jest.fn(async ({ html }) => {
      const { File, Paths } = require('expo-file-system');
      const file = new File(Paths.cache, 'Print', `${require('node:crypto').randomUUID()}.pdf`);
      file.create({ intermediates: true });
      file.write(html);
      return { uri: file.uri, numberOfPages: 1 };
    })
  }
}));
