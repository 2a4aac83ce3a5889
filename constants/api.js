/** The API sets this on each of its answers, which tells them from a proxy's or a Wi-Fi portal's. */
export const OWN_ANSWER_HEADER = 'companion-api';
