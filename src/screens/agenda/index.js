export const agendaArea = {};
