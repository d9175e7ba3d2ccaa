package main

import (
	"bufio"
	"cmp"
	"errors"
	"fmt"
	"os"

	"github.com/spf13/cobra"
	"golang.org/x/term"

	"tillside/internal/admin"
)

// getTerminalDescriptor returns the file descriptor of stream and whether it is a terminal.
func getTerminalDescriptor(stream any) (int, bool) {
	file, isFile := stream.(*os.File)
	if !isFile {
		return 0, false
	}
	descriptor := int(file.Fd())
	return descriptor, term.IsTerminal(descriptor)
}

// newPasswordReader reads from standard input, because a flag would show in the process list.
func newPasswordReader(command *cobra.Command) admin.PasswordReader {
	return func() (string, error) {
		if descriptor, isTerminal := getTerminalDescriptor(command.InOrStdin()); isTerminal {
			return promptForPassword(command, descriptor)
		}
		lines := bufio.NewScanner(command.InOrStdin())
		if !lines.Scan() {
			return "", fmt.Errorf("read password: %w", cmp.Or(lines.Err(), errors.New("standard input is empty")))
		}
		return lines.Text(), nil
	}
}

func promptForPassword(command *cobra.Command, descriptor int) (string, error) {
	password, err := readHiddenLine(command, descriptor, "Password: ")
	if err != nil {
		return "", err
	}
	confirmation, err := readHiddenLine(command, descriptor, "Repeat password: ")
	if err != nil {
		return "", err
	}
	if password != confirmation {
		return "", errors.New("the two passwords differ")
	}
	return password, nil
}

func readHiddenLine(command *cobra.Command, descriptor int, prompt string) (string, error) {
	command.PrintErr(prompt)
	line, err := term.ReadPassword(descriptor)
	command.PrintErrln()
	if err != nil {
		return "", fmt.Errorf("read password: %w", err)
	}
	return string(line), nil
}
