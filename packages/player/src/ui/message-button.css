.message .button {
  margin-top: 16px;
}
