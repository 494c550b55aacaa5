// Binds a module through the API, with what is printed on it.

export function bind(user, { vin, bindingCode }, changes) {
  return user.post('/vehicles/bind', { vin, code: bindingCode, ...changes });
}
