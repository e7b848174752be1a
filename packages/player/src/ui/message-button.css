.message .button {
  margin-top: 16px;
}

.message .button + .button {
  margin-top: 0;
}
